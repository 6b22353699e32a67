// In the mask passes, everything but a tileable surface is black.
#declare UnlitTexture = texture { pigment { rgb 0 } finish { diffuse 0 } }

#macro SelectTexture(LitTexture)
  #if (IsLit) texture { LitTexture } #else texture { UnlitTexture } #end
#end

#macro BuildPaintTexture(BaseColor)
  SelectTexture(texture { pigment { srgb BaseColor } finish { diffuse 0.95 } })
#end

#macro BuildGlossTexture(BaseColor, Reflectance)
  SelectTexture(texture {
    pigment { srgb BaseColor }
    finish { diffuse 0.9 reflection { Reflectance, 0.6 falloff 5 } conserve_energy }
  })
#end

#macro BuildMetalTexture(BaseColor)
  SelectTexture(texture { pigment { srgb BaseColor } finish { diffuse 0.35 reflection { 0.6 metallic } } })
#end

#macro BuildMirrorTexture()
  SelectTexture(texture { pigment { rgb 0 } finish { diffuse 0 reflection 0.88 } })
#end

#macro BuildEmissiveTexture(LinearColor)
  SelectTexture(texture { pigment { rgb LinearColor * LightScale } finish { diffuse 0 emission 1 } })
#end

#macro BuildClothTexture(BaseColor)
  SelectTexture(texture {
    pigment { granite scale 0.05 color_map { [0 srgb BaseColor * 1.02] [1 srgb BaseColor * 0.93] } }
    normal { bumps 0.12 scale 0.18 }
    finish { diffuse 0.95 }
  })
#end

#macro BuildWoodTexture(BaseColor, GrainScale)
  SelectTexture(texture {
    pigment { granite scale GrainScale color_map { [0 srgb BaseColor * 1.06] [1 srgb BaseColor * 0.74] } }
    finish { diffuse 0.9 }
  })
#end

// A tileable surface. MaskColor is pure red, green or blue, in the order of the scene definition's surfaces.
#macro BuildSurfaceTexture(MaskColor)
  texture {
    #switch (RenderPass)
      #case (LightPass) pigment { rgb 0.6 } finish { diffuse 1 } #break
      #case (MirrorPass) pigment { rgb 0.6 } finish { diffuse 1 reflection 0.25 } #break
      #case (MaskPass) pigment { rgb MaskColor } finish { ambient 0 diffuse 0 emission 1 } #break
      #case (MirrorMaskPass) pigment { rgb MaskColor } finish { ambient 0 diffuse 0 emission 0.5 reflection 0.5 } #break
    #end
  }
#end
